import {getBookingKey, type BookingReference} from '@domain/documents/booking';
import {chatPaths} from '@domain/documents/chat';
import type {DriverSummary} from '@domain/documents/user';
import {queryMessagesFrom} from '@domain/queries/chat';
import {DAY_MS} from '@domain/time';
import type {StoreTransaction} from '../core/StoreTransaction';
import {removeImageViewer} from '../images/imageAccess';
import {clearUnreadCount, deleteMessageNotification} from './unreadMessages';

export interface NewConversation extends BookingReference {
  campusId: string;
  customerId: string;
  customerName: string;
  driverId: string;
  driver: DriverSummary;
  routeDescription: string;
}

/** The id includes the driver, so a trip's next driver gets a new conversation. */
export function openConversation(transaction: StoreTransaction, details: NewConversation): string {
  const {refType, refId, campusId, customerId, customerName, driverId, driver} = details;
  const {colour, make, plate} = driver.vehicle;
  const id = `${getBookingKey(details)}-${driverId}`;
  transaction.set(chatPaths.conversation(id), {
    id,
    refType,
    refId,
    campusId,
    memberIds: [customerId, driverId],
    names: {[customerId]: customerName, [driverId]: driver.name},
    driverId,
    vehicleDescription: `${colour} ${make} · ${plate}`,
    routeDescription: details.routeDescription,
    typing: {},
    readOnlyAt: null,
    createdAt: transaction.now,
  });
  return id;
}

/** Call when the booking ends; the conversation turns read-only 24 hours later. */
export function scheduleConversationClose(
  transaction: StoreTransaction,
  conversationId: string,
): void {
  transaction.update(chatPaths.conversation(conversationId), {
    readOnlyAt: transaction.now + DAY_MS,
  });
}

/** Call when the driver gives the booking up: only the customer can still read it. */
export async function removeConversationDriver(
  transaction: StoreTransaction,
  conversationId: string,
  customerId: string,
): Promise<void> {
  const path = chatPaths.conversation(conversationId);
  const {driverId} = await transaction.getRequired(path);
  transaction.update(path, {memberIds: [customerId], readOnlyAt: transaction.now});
  await revokeImageAccess(transaction, conversationId, customerId, driverId);
  // The booking's badge belongs to its next conversation. The customer keeps their notification.
  await clearUnreadCount(transaction, customerId, conversationId);
  await clearUnreadCount(transaction, driverId, conversationId);
  deleteMessageNotification(transaction, driverId, conversationId);
}

async function revokeImageAccess(
  transaction: StoreTransaction,
  conversationId: string,
  senderId: string,
  viewerId: string,
): Promise<void> {
  const messages = await transaction.query(queryMessagesFrom(conversationId, senderId, 'image'));
  for (const message of messages.filter(candidate => candidate.kind === 'image')) {
    await removeImageViewer(transaction, message.imageId, viewerId);
  }
}
