rules_version = '2';

// Anything not allowed here is denied, including signInCodes, rateLimits and purchases.
// Only the functions issue tokens, so a client cannot choose its `role` or `endpointId` claim.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasRole(role) {
      return request.auth != null && request.auth.token.get('role', null) == role;
    }

    function isEndpoint() {
      return hasRole('phone') || hasRole('companion');
    }

    function isCaller(endpointId) {
      return isEndpoint() && request.auth.token.endpointId == endpointId;
    }

    function hasExactFields(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function isHexId(value) {
      return value is string && value.matches('[0-9a-f]{32}');
    }

    function isBoundedString(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    match /envelopes/{reqId} {
      function isValidEnvelope(envelope) {
        return hasExactFields(envelope, ['v', 'to', 'from', 'reqId', 'ct', 'iv', 'ts'])
          && envelope.v == 1
          && isHexId(envelope.to)
          && envelope.reqId == reqId
          && reqId.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}')
          && isBoundedString(envelope.ct, 32 * 1024)
          && isBoundedString(envelope.iv, 16)
          && envelope.ts == request.time;
      }

      function isLinked(phoneId, companionId) {
        return companionId in get(/databases/$(database)/documents/phones/$(phoneId)).data.companionIds;
      }

      function isEntitled() {
        return get(/databases/$(database)/documents/entitlements/$(request.auth.uid)).data.expiresAt > request.time;
      }

      function isRegisteredPhone(endpointId) {
        return exists(/databases/$(database)/documents/phones/$(endpointId));
      }

      // A companion needs no entitlement, so that its request can lead the owner to the paywall.
      // A relaySecret yields the same endpointId in both roles, so a phone can hold a companion token.
      function canSend(envelope) {
        return hasRole('phone')
          ? isLinked(envelope.from, envelope.to) && isEntitled()
          : isLinked(envelope.to, envelope.from) && !isRegisteredPhone(envelope.from);
      }

      allow read: if isCaller(resource.data.to) || isCaller(resource.data.from);
      allow create: if isCaller(request.resource.data.from)
        && isValidEnvelope(request.resource.data)
        && canSend(request.resource.data);
      allow update: if isCaller(resource.data.from)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['state'])
        && request.resource.data.state == 'cancelled';
      allow delete: if isCaller(resource.data.from);
      // The keep-alive read and a repeated delete address a missing document.
      allow get, delete: if isEndpoint() && resource == null;
    }

    match /phones/{phoneId} {
      // Rules have no loops, so the ids are validated as one string.
      function areValidCompanionIds(ids) {
        return ids is list
          && ids.size() <= 10
          && ids.join('').size() == 32 * ids.size()
          && ids.join(',').matches('([0-9a-f]{32}(,[0-9a-f]{32})*)?');
      }

      function hasValidPushFields(phone) {
        return (phone.pushToken == null && phone.pushPlatform == null)
          || (isBoundedString(phone.pushToken, 4096) && phone.pushPlatform in ['apns', 'apnsSandbox', 'fcm']);
      }

      function isValidPhone(phone) {
        return hasExactFields(phone, ['ownerId', 'companionIds', 'pushToken', 'pushPlatform'])
          && phone.ownerId == request.auth.uid
          && areValidCompanionIds(phone.companionIds)
          && hasValidPushFields(phone);
      }

      allow get, delete: if hasRole('phone') && isCaller(phoneId);
      allow create, update: if hasRole('phone') && isCaller(phoneId) && isValidPhone(request.resource.data);
    }

    match /pairingOffers/{pairingId} {
      function isOwnOrMissing() {
        return hasRole('companion') && (resource == null || isCaller(resource.data.companionId));
      }

      allow get: if hasRole('phone');
      // A companion publishes its offer again after each reconnect.
      allow create, update: if isOwnOrMissing()
        && isHexId(pairingId)
        && hasExactFields(request.resource.data, ['companionId', 'ts'])
        && isCaller(request.resource.data.companionId)
        && request.resource.data.ts == request.time;
      allow delete: if isOwnOrMissing();
    }

    match /entitlements/{userId} {
      allow get: if hasRole('phone') && request.auth.uid == userId;
    }
  }
}
