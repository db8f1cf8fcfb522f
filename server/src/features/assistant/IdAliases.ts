const PREFIXES = { property: 'p', task: 't', historyEntry: 'h', contact: 'c' };

/** Gives the model ids such as "p3", which cost a fraction of a UUID's tokens and are easier to copy. */
export class IdAliases {
  private readonly aliasById = new Map<string, string>();
  private readonly idByAlias = new Map<string, string>();

  getAlias(entity: keyof typeof PREFIXES, id: string): string {
    const alias =
      this.aliasById.get(id) ?? PREFIXES[entity] + (this.aliasById.size + 1);
    this.aliasById.set(id, alias);
    this.idByAlias.set(alias, id);
    return alias;
  }

  /** Returns an unknown alias unchanged. */
  resolveId(alias: string): string {
    return this.idByAlias.get(alias) ?? alias;
  }
}
