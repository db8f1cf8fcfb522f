import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps) {
  return (
    <View
      className={`overflow-hidden rounded-2xl border border-border bg-card ${className}`}
      {...props}
    />
  );
}

/** A card with a divider between its children. */
export function CardList({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View
            key={child.key}
            className={`border-border ${index > 0 ? 'border-t' : 'border-t-0'}`}
          >
            {child}
          </View>
        ))}
    </Card>
  );
}

/** One row of a virtualized list. Consecutive rows look like a CardList. */
export function CardListItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  return (
    <View
      className={`overflow-hidden border-x border-t border-border bg-card ${isFirst ? 'rounded-t-2xl' : ''} ${isLast ? 'rounded-b-2xl border-b' : ''}`}
    >
      {children}
    </View>
  );
}
