import {doc, onSnapshot} from 'firebase/firestore';
import type {DocumentPath} from '@domain/paths';
import type {StopListening} from '@/di';
import {decodeSnapshot} from './firestoreAccess';
import {LiveResource, type ResourceEnvironment} from './LiveResource';

export class DocumentResource<T> extends LiveResource<T | null> {
  constructor(
    private readonly path: DocumentPath<T>,
    environment: ResourceEnvironment,
  ) {
    super(path, environment);
  }

  protected startListening(): StopListening {
    return onSnapshot(
      doc(this.environment.firestore, this.path),
      {includeMetadataChanges: true},
      snapshot =>
        snapshot.metadata.fromCache ? this.markStale() : this.publish(decodeSnapshot<T>(snapshot)),
      this.fail,
    );
  }
}
