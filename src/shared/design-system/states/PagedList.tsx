import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {PagedResource} from '../../firebase';
import {useIsOnline} from '../../services';
import {Divider} from '../basics/Layout';
import {space} from '../tokens';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {PendingState} from './ResourceView';
import {RowsSkeleton} from './Skeleton';

interface PagedListProps<T> {
  resource: PagedResource<T>;
  renderItem: (item: T, index: number) => ReactElement;
  empty: EmptyStateProps;
  header?: ReactElement;
  skeleton?: ReactNode;
  /** `gap` suits cards and `divider` suits rows. */
  separator?: 'gap' | 'divider';
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A virtualised list with its loading, offline, error and empty states. Use it in a fixed screen. */
export function PagedList<T extends {id: string}>(props: PagedListProps<T>): ReactElement {
  const {resource, renderItem, empty, header, skeleton, separator = 'gap'} = props;
  const isOnline = useIsOnline();
  return (
    <FlatList
      data={resource.data}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => renderItem(item, index)}
      initialNumToRender={8}
      keyboardShouldPersistTaps="handled"
      onEndReached={resource.loadMore}
      onEndReachedThreshold={0.5}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={separator === 'gap' ? Gap : Divider}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        resource.data ? (
          <EmptyState {...empty} />
        ) : (
          <PendingState error={resource.error} onRetry={resource.retry} skeleton={skeleton} />
        )
      }
      ListFooterComponent={resource.hasMore && isOnline ? <RowsSkeleton rowCount={1} /> : null}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: space.lg, paddingTop: space.md},
  header: {marginBottom: space.md},
  footer: {marginTop: space.md},
  gap: {height: space.md},
});
