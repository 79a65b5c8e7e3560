import {createContext, useContext} from 'react';
import type {Campus} from '@domain/documents/campus';
import {ledgerPaths, type Wallet} from '@domain/documents/ledger';
import type {UserAccount} from '@domain/documents/user';
import {useDocument, type Resource} from '../firebase';

export interface SignedInAccount {
  user: UserAccount;
  campus: Campus;
}

export const AccountContext = createContext<SignedInAccount | null>(null);

/** Available on every screen after onboarding. */
export function useAccount(): SignedInAccount {
  return useContext(AccountContext)!;
}

export function useWallet(): Resource<Wallet | null> {
  return useDocument(ledgerPaths.wallet(useAccount().user.id), {isCached: true});
}
