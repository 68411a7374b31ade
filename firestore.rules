rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions bypass these rules, and are the only
// writers of money, bookings, sessions, rewards, roles, flags and stations.
service cloud.firestore {
  match /databases/{database}/documents {
    function stored(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function ownsIt() {
      return isUser(resource.data.userId);
    }

    // A deleted user's token passes until it expires, so the access document has the last word.
    function isLivingUser(userId) {
      return isUser(userId)
        && !(exists(stored('access', userId)) && get(stored('access', userId)).data.erased);
    }

    // Public data is read by id. Listing it would let anyone run up the bill with one query.

    match /stations/{stationId} {
      allow get: if true;

      match /connectors/{connectorId} {
        allow read: if true;
      }
    }

    match /tariffs/{tariffId} {
      allow get: if true;
    }

    match /tiles/{tileId} {
      allow get: if true;
    }

    match /feeds/{networkId} {
      allow get: if true;
    }

    match /operators/{operatorId} {
      allow get: if true;
    }

    match /settings/platform {
      allow get: if true;
    }

    // A driver's own data.

    match /access/{userId} {
      allow get: if isUser(userId) && (resource == null || !resource.data.erased);
    }

    match /users/{userId} {
      match /alerts/{alertId} {
        allow read: if isUser(userId);
        allow update: if isLivingUser(userId)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['read'])
          && request.resource.data.read == true;
      }

      match /favourites/{stationId} {
        function isFavourite(data) {
          return data.keys().hasOnly(['id', 'name', 'kind', 'lat', 'lng', 'createdAt'])
            && data.id == stationId
            && data.name is string && data.name.size() <= 300
            && data.kind in ['charging', 'swap', 'fuel', 'hub']
            && data.lat is number && data.lng is number
            && data.createdAt is number;
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isLivingUser(userId) && isFavourite(request.resource.data);
      }
    }

    match /purchases/{purchaseId} {
      allow read: if ownsIt();
    }

    match /sessions/{purchaseId} {
      allow read: if ownsIt();
      // A guest knows the unguessable id. This must stay `get`: `read` would let anyone list them.
      allow get: if resource.data.guestViewUntil is number
        && request.time.toMillis() < resource.data.guestViewUntil;
    }
  }
}
