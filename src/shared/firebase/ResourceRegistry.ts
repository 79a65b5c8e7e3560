import type {DocumentPath} from '@domain/paths';
import type {QuerySpec} from '@domain/querySpec';
import type {SnapshotCache} from '../storage/SnapshotCache';
import {DocumentResource} from './DocumentResource';
import type {ResourceEnvironment} from './LiveResource';
import {QueryResource} from './QueryResource';

export interface ResourceOptions {
  /** Keeps the last result in AsyncStorage, for an instant first render and for offline use. */
  isCached?: boolean;
}

type SharedEnvironment = Pick<ResourceEnvironment, 'firestore' | 'clock' | 'crashReporter'>;

/** Shares one listener and its latest result between all readers of a document or query. */
export class ResourceRegistry {
  private readonly resources = new Map<string, unknown>();

  constructor(
    private readonly environment: SharedEnvironment,
    private readonly cache: SnapshotCache,
  ) {}

  getDocument<T>(path: DocumentPath<T>, options: ResourceOptions = {}): DocumentResource<T> {
    return this.getResource(path, options, environment => new DocumentResource(path, environment));
  }

  getQuery<T>(spec: QuerySpec<T>, options: ResourceOptions = {}): QueryResource<T> {
    const key = JSON.stringify(spec);
    return this.getResource(key, options, environment => new QueryResource(spec, environment));
  }

  private getResource<Resource>(
    target: string,
    {isCached = false}: ResourceOptions,
    createResource: (environment: ResourceEnvironment) => Resource,
  ): Resource {
    const key = `${isCached}:${target}`;
    if (!this.resources.has(key)) {
      const cache = isCached ? this.cache : null;
      const onUnused = (): void => void this.resources.delete(key);
      this.resources.set(key, createResource({...this.environment, cache, onUnused}));
    }
    return this.resources.get(key) as Resource;
  }
}
