rules_version = '2';

// Everything that no rule below allows is denied. The server bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // Each look-up is billed, so rules test the cheap conditions first.
    function isAdminOf(campusId) {
      return isSignedIn()
        && campusId in get(/databases/$(database)/documents/admins/$(request.auth.uid)).data.campusIds
        && !getUser(request.auth.uid).isSuspended;
    }

    function getUser(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isDocumentId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function hasCoordinates(data) {
      return data.lat is number && data.lat >= -90 && data.lat <= 90
        && data.lng is number && data.lng >= -180 && data.lng <= 180;
    }

    function isLocationFix(fix) {
      return hasCoordinates(fix)
        && fix.accuracyMeters is number && fix.accuracyMeters >= 0
        && fix.recordedAt is timestamp;
    }

    // Accounts

    match /users/{userId} {
      allow read: if isUser(userId) || isAdminOf(resource.data.campusId);

      match /{collection}/{documentId} {
        allow read: if isUser(userId)
          && collection in ['activity', 'earnings', 'earningDays', 'feedback', 'notifications', 'bankAccounts'];
      }

      match /chat/unread {
        allow get: if isUser(userId);
      }

      match /bankAccounts/{accountId} {
        allow read: if isAdminOf(getUser(userId).campusId);
      }

      match /notifications/{notificationId} {
        allow update: if isUser(userId)
          && changesOnly(['readAt'])
          && request.resource.data.readAt == request.time;
      }
    }

    match /vehicles/{userId} {
      allow read: if isUser(userId) || isAdminOf(resource.data.campusId);
    }

    match /admins/{userId} {
      allow get: if isUser(userId);
    }

    match /auditLog/{entryId} {
      allow read: if isAdminOf(resource.data.campusId);
    }

    // Campuses

    match /campuses/{campusId} {
      allow read: if isSignedIn();

      match /landmarks/{landmarkId} {
        allow read: if isSignedIn();
      }
    }

    // Money

    match /wallets/{userId} {
      allow read: if isUser(userId) || isAdminOf(resource.data.campusId);

      match /transactions/{rowId} {
        allow read: if isUser(userId)
          || isAdminOf(get(/databases/$(database)/documents/wallets/$(userId)).data.campusId);
      }
    }

    match /holds/{holdId} {
      allow read: if isUser(resource.data.payerId) || isAdminOf(resource.data.campusId);
    }

    // Rides and deliveries

    function canReadTrip() {
      return isUser(resource.data.requesterId)
        || isUser(resource.data.driverId)
        || isAdminOf(resource.data.campusId);
    }

    // The server creates a location document on acceptance and deletes it when the trip ends,
    // so its existence proves that the trip is active without a billed look-up of the trip.
    function canReadTripLocation(driverId) {
      return resource != null && (isUser(driverId) || isUser(resource.data.requesterId));
    }

    function canUpdateTripLocation(driverId) {
      let fix = request.resource.data.fix;
      return isUser(driverId)
        && changesOnly(['fix', 'updatedAt'])
        && request.resource.data.updatedAt == request.time
        && fix.keys().hasOnly(['lat', 'lng', 'accuracyMeters', 'recordedAt'])
        && isLocationFix(fix)
        && (resource.data.fix == null || fix.recordedAt > resource.data.fix.recordedAt);
    }

    match /rides/{tripId} {
      allow read: if canReadTrip();

      match /secrets/pins {
        allow get: if isUser(resource.data.requesterId);
      }

      match /driverLoc/{driverId} {
        allow get: if canReadTripLocation(driverId);
        allow update: if canUpdateTripLocation(driverId);
      }
    }

    match /deliveries/{tripId} {
      allow read: if canReadTrip();

      match /secrets/pins {
        allow get: if isUser(resource.data.requesterId);
      }

      match /driverLoc/{driverId} {
        allow get: if canReadTripLocation(driverId);
        allow update: if canUpdateTripLocation(driverId);
      }
    }

    function isApprovedDriverOf(campusId) {
      let user = getUser(request.auth.uid);
      return user.campusId == campusId
        && user.driverStatus == 'approved'
        && user.idStatus == 'verified'
        && !user.isSuspended;
    }

    match /tripRequests/{tripId} {
      allow read: if isSignedIn() && isApprovedDriverOf(resource.data.campusId);
    }

    // The server creates the document when it sets the driver online, so only updates are allowed.
    match /driverPresence/{driverId} {
      allow read: if isUser(driverId) || isAdminOf(resource.data.campusId);
      allow update: if isUser(driverId)
        && changesOnly(['lat', 'lng', 'accuracyMeters', 'recordedAt', 'updatedAt'])
        && request.resource.data.updatedAt == request.time
        && isLocationFix(request.resource.data);
    }

    match /driverRoutes/{driverId} {
      allow get: if isUser(driverId);
    }

    // Disputes

    match /disputes/{disputeId} {
      allow read: if (isSignedIn() && request.auth.uid in resource.data.partyIds)
        || isAdminOf(resource.data.campusId);
    }

    // An admin can be the reported party, so admins read reports through a callable.
    match /reports/{reportId} {
      allow read: if isUser(resource.data.reporterId);
    }

    // Gateway payments

    match /topups/{topupId} {
      allow read: if isUser(resource.data.userId) || isAdminOf(resource.data.campusId);
    }

    match /withdrawals/{withdrawalId} {
      allow read: if isUser(resource.data.userId) || isAdminOf(resource.data.campusId);
    }

    match /balanceRequests/{userId} {
      allow read: if isUser(userId) || isAdminOf(resource.data.campusId);
    }

    match /paymentAlerts/{alertId} {
      allow read: if isAdminOf(resource.data.campusId);
    }

    // Inter-city offers and event shuttles

    match /events/{eventId} {
      allow read: if isSignedIn();
    }

    match /departures/{departureId} {
      allow read: if isSignedIn();
    }

    match /seatBookings/{bookingId} {
      allow read: if isUser(resource.data.userId)
        || isUser(resource.data.driverId)
        || isAdminOf(resource.data.campusId);

      match /secrets/pin {
        allow get: if isUser(resource.data.userId);
      }
    }

    // Images

    function canReadImage(image) {
      return isSignedIn()
        && (request.auth.uid == image.ownerId
          || request.auth.uid in image.viewerIds
          || (image.isVisibleToAdmins && isAdminOf(image.campusId)));
    }

    function getImage(imageId) {
      return get(/databases/$(database)/documents/images/$(imageId)).data;
    }

    match /images/{imageId} {
      allow get: if canReadImage(resource.data);

      match /content/{size} {
        allow get: if canReadImage(getImage(imageId));
      }
    }

    // Chat

    function getConversation(conversationId) {
      return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
    }

    function isMemberOf(conversation) {
      return request.auth.uid in conversation.memberIds;
    }

    function acceptsMessageFromUser(conversation) {
      return isMemberOf(conversation)
        && (conversation.readOnlyAt == null || request.time < conversation.readOnlyAt);
    }

    function hasMessageFields(message, contentFields) {
      let fields = ['id', 'conversationId', 'senderId', 'sentAt', 'readAt', 'kind'].concat(contentFields);
      return message.keys().hasOnly(fields) && message.keys().hasAll(fields);
    }

    function isTextMessage(message) {
      return message.kind == 'text'
        && hasMessageFields(message, ['body'])
        && message.body is string
        && message.body.size() <= 2000
        && message.body.trim().size() > 0;
    }

    function isImageMessage(message) {
      return message.kind == 'image'
        && hasMessageFields(message, ['imageId'])
        && isDocumentId(message.imageId)
        && getImage(message.imageId).ownerId == request.auth.uid;
    }

    function isLocationMessage(message) {
      return message.kind == 'location'
        && hasMessageFields(message, ['lat', 'lng', 'landmarkName'])
        && hasCoordinates(message)
        && (message.landmarkName == null
          || (message.landmarkName is string && message.landmarkName.size() <= 80));
    }

    match /conversations/{conversationId} {
      allow read: if isSignedIn() && isMemberOf(resource.data);

      // A second write of the same id is an update, which is denied, so a message is stored once.
      match /messages/{messageId} {
        allow read: if isSignedIn() && isMemberOf(getConversation(conversationId));
        allow create: if isUser(request.resource.data.senderId)
          && isDocumentId(messageId)
          && request.resource.data.id == messageId
          && request.resource.data.conversationId == conversationId
          && request.resource.data.sentAt == request.time
          && request.resource.data.readAt == null
          && (isTextMessage(request.resource.data)
            || isLocationMessage(request.resource.data)
            || isImageMessage(request.resource.data))
          && acceptsMessageFromUser(getConversation(conversationId));
      }
    }
  }
}
