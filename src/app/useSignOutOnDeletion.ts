import {useEffect, useState} from 'react';
import type {UserAccount} from '@domain/documents/user';
import {useDependencies} from '@/di';

/** Signs out when an account that existed disappears, on every device. Returns whether it did. */
export function useSignOutOnDeletion(user: UserAccount | null | undefined): boolean {
  const {auth} = useDependencies().firebase;
  const [hasExisted, setHasExisted] = useState(false);
  if (user && !hasExisted) {
    setHasExisted(true);
  }
  const isDeleted = hasExisted && user === null;
  useEffect(() => {
    if (isDeleted) {
      void auth.signOut();
    }
  }, [isDeleted, auth]);
  return isDeleted;
}
