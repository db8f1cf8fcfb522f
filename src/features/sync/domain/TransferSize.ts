import { ApiError, NetworkError } from '../../../shared/infrastructure';

/** The number of items per request. It halves when a smaller request is more likely to succeed. */
export class TransferSize {
  itemCount: number;
  private serverErrorCount = 0;

  constructor(private readonly maxItemCount: number) {
    this.itemCount = maxItemCount;
  }

  halveSize(failedItemCount: number): void {
    this.itemCount = Math.ceil(failedItemCount / 2);
  }

  recordFailure(error: unknown, failedItemCount: number): void {
    this.serverErrorCount =
      error instanceof ApiError && error.status >= 500
        ? this.serverErrorCount + 1
        : 0;
    const isTimeout =
      (error instanceof NetworkError && error.isTimeout) ||
      (error instanceof ApiError && error.status === 408);
    if (isTimeout || this.serverErrorCount > 1) {
      this.halveSize(failedItemCount);
    }
  }

  resetSize(): void {
    this.itemCount = this.maxItemCount;
    this.serverErrorCount = 0;
  }
}
