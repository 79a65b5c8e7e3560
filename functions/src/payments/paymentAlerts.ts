import type {CallableRequest} from '@domain/callables';
import {DELETED_USER_NAME} from '@domain/documents/accountDeletion';
import {paymentPaths, type PaymentAlert, type PaymentAlertKind} from '@domain/documents/payment';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {assertInCampus, writeAuditEntry} from '../audit/auditLog';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';

type AlertSubject = Pick<
  PaymentAlert,
  'id' | 'campusId' | 'userId' | 'currency' | 'amount' | 'gatewayRef'
>;

/** Records one alert per kind and subject, however often it is called. */
export async function raisePaymentAlert(
  transaction: StoreTransaction,
  kind: PaymentAlertKind,
  {id: subjectId, campusId, userId, currency, amount, gatewayRef}: AlertSubject,
  {
    differences = [],
    gatewayMessage = null,
  }: Partial<Pick<PaymentAlert, 'differences' | 'gatewayMessage'>> = {},
): Promise<void> {
  const id = `${kind}-${subjectId}`;
  if ((await transaction.get(paymentPaths.alert(id))) === null) {
    transaction.set(paymentPaths.alert(id), {
      id,
      kind,
      campusId,
      userId,
      currency,
      amount,
      gatewayRef,
      gatewayMessage,
      differences,
      status: 'open',
      createdAt: transaction.now,
    });
  }
}

export async function clearPaymentAlert(
  transaction: StoreTransaction,
  kind: PaymentAlertKind,
  subjectId: string,
): Promise<void> {
  const path = paymentPaths.alert(`${kind}-${subjectId}`);
  if (await transaction.get(path)) {
    transaction.update(path, {status: 'handled'});
  }
}

/** A gateway can return money to a wallet whose owner has since deleted the account. */
export async function flagCreditToDeletedAccount(
  transaction: StoreTransaction,
  subject: AlertSubject,
): Promise<void> {
  if ((await transaction.get(userPaths.user(subject.userId))) === null) {
    await raisePaymentAlert(transaction, 'deletedAccountCredit', subject);
  }
}

export function assertNotOwnPayment(admin: Caller, userId: string): void {
  if (admin.userId === userId) {
    throw new OyenkoError('ownPaymentCase', `Admin ${userId} cannot decide their own payment.`);
  }
}

export function closePaymentAlert(
  {store}: ServerDependencies,
  admin: Caller,
  {campusId, alertId, note}: CallableRequest<'closePaymentAlert'>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const alert = await transaction.getRequired(paymentPaths.alert(alertId));
    assertInCampus(alert, campusId);
    assertNotOwnPayment(admin, alert.userId);
    if (alert.status === 'handled') {
      return;
    }
    const user = await transaction.get(userPaths.user(alert.userId));
    transaction.update(paymentPaths.alert(alertId), {status: 'handled'});
    writeAuditEntry(transaction, admin.user, {
      campusId,
      category: 'money',
      summary: 'Marked a payment alert as handled',
      subject: user?.name ?? DELETED_USER_NAME,
      subjectUserId: alert.userId,
      reason: note,
    });
  });
}
