import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { CardListItem } from '../content/Card';
import { TAB_LIST_PROPS } from './Screen';

interface CardFlatListProps<Item> {
  items: readonly Item[];
  header: ReactElement;
  emptyState: ReactElement;
  renderRow(item: Item): ReactElement;
}

/** A virtualized CardList that fills a Screen. */
export function CardFlatList<Item extends { id: string }>({
  items,
  header,
  emptyState,
  renderRow,
}: CardFlatListProps<Item>) {
  return (
    <FlatList
      {...TAB_LIST_PROPS}
      data={items}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardListItem>
      )}
    />
  );
}
