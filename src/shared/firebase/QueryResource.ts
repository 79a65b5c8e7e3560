import {
  endAt,
  limit,
  onSnapshot,
  query,
  startAfter,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type {QuerySpec} from '@domain/querySpec';
import type {StopListening} from '@/di';
import {buildQuery, decodeSnapshot} from './firestoreAccess';
import {LiveResource, type ResourceEnvironment} from './LiveResource';

interface Page<T> {
  items: T[];
  lastSnapshot: QueryDocumentSnapshot | undefined;
  isLoaded: boolean;
  unsubscribe?: StopListening;
}

/**
 * A live, paged query. Each page has its own listener. When the next page loads, the previous one
 * is pinned to end at its last document, so that new documents cannot open a gap between pages.
 */
export class QueryResource<T> extends LiveResource<T[]> {
  private pages: Page<T>[] = [];
  private cursors: QueryDocumentSnapshot[] = [];

  constructor(
    private readonly spec: QuerySpec<T>,
    environment: ResourceEnvironment,
  ) {
    super(JSON.stringify(spec), environment);
  }

  /** True when the last page is full or still loading. */
  hasMore(): boolean {
    const lastPage = this.pages.at(-1);
    return lastPage?.isLoaded ? lastPage.items.length >= this.spec.limit : this.pages.length > 1;
  }

  readonly loadMore = (): void => {
    const lastPage = this.pages.at(-1);
    if (lastPage?.lastSnapshot && this.hasMore()) {
      this.cursors.push(lastPage.lastSnapshot);
      this.listenToPage(this.pages.length - 1);
      this.listenToPage(this.pages.length);
    }
  };

  protected startListening(): StopListening {
    this.pages = [];
    this.cursors = [];
    this.listenToPage(0);
    return () => this.pages.forEach(page => page.unsubscribe?.());
  }

  private listenToPage(index: number): void {
    const page = (this.pages[index] ??= {items: [], lastSnapshot: undefined, isLoaded: false});
    const startCursor = this.cursors[index - 1];
    const endCursor = this.cursors[index];
    const pageQuery = query(
      buildQuery(this.environment.firestore, this.spec),
      ...(startCursor ? [startAfter(startCursor)] : []),
      endCursor ? endAt(endCursor) : limit(this.spec.limit),
    );
    page.unsubscribe?.();
    page.unsubscribe = onSnapshot(
      pageQuery,
      {includeMetadataChanges: true},
      snapshot => {
        if (snapshot.metadata.fromCache) {
          this.markStale();
          return;
        }
        page.items = snapshot.docs.map(document => decodeSnapshot<T>(document)!);
        page.lastSnapshot = snapshot.docs.at(-1);
        page.isLoaded = true;
        const items = this.pages.flatMap(loadedPage => loadedPage.items);
        this.publish(items, items.slice(0, this.spec.limit));
      },
      this.fail,
    );
  }
}
