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

      match /slots/{date} {
        allow get: if true;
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
      function writesOnlyOwnFields(before) {
        return request.resource.data.diff(before).affectedKeys()
          .hasOnly(['id', 'name', 'language', 'mode', 'theme', 'notifications']);
      }

      function areSwitches(types) {
        return types.size() == 4
          && types.reliability is bool && types.booking is bool
          && types.session is bool && types.promo is bool;
      }

      function isProfile(data) {
        return data.id == userId
          && data.get('name', '') is string && data.get('name', '').size() <= 80
          && data.get('language', null) in [null, 'en', 'hi', 'ta', 'te', 'kn', 'mr', 'bn']
          && data.get('mode', 'electric') in ['electric', 'fuel']
          && data.get('theme', 'system') in ['system', 'light', 'dark']
          && (!('notifications' in data) || areSwitches(data.notifications));
      }

      allow get: if isUser(userId);
      allow create: if writesOnlyOwnFields({})
        && isProfile(request.resource.data) && isLivingUser(userId);
      allow update: if writesOnlyOwnFields(resource.data)
        && isProfile(request.resource.data) && isLivingUser(userId);

      match /vehicles/{vehicleId} {
        function isTextOf(value, shortest, longest) {
          return value is string && value.trim().size() >= shortest && value.size() <= longest;
        }

        function isNullOrWithin(value, min, max) {
          return value == null || (value is number && value >= min && value <= max);
        }

        function isVehicle(data) {
          return data.size() == 12
            && data.id == vehicleId
            && isTextOf(data.label, 1, 60) && isTextOf(data.plate, 0, 20)
            && data.kind in ['ev', 'petrol', 'cng', 'biodiesel', 'h2', 'hybrid']
            && data.body in ['car', 'two_wheeler', 'three_wheeler']
            && data.connectorTypes is list && data.connectorTypes.size() <= 13
            && data.connectorTypes.hasOnly(['ccs2', 'type2', 'chademo', 'bharat_ac', 'bharat_dc',
              'gbt', 'lev_ac', 'type6', 'type7', 'socket_15a', 'ccs1', 'type1', 'other'])
            && isNullOrWithin(data.batteryKwh, 0.2, 300)
            && isNullOrWithin(data.maxAcKw, 0.1, 50)
            && isNullOrWithin(data.maxDcKw, 0.5, 500)
            && isNullOrWithin(data.kwhPerKm, 0.005, 1)
            && (data.swapPackType == null || isTextOf(data.swapPackType, 1, 40))
            && data.swapPackCount in [null, 1, 2, 3, 4];
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isVehicle(request.resource.data) && isLivingUser(userId);
      }

      match /alerts/{alertId} {
        allow read: if isUser(userId);
        allow update: if isLivingUser(userId)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['read'])
          && request.resource.data.read == true;
      }

      match /trips/{tripId} {
        function isPlace(place) {
          return place is map && place.size() == 3
            && place.name is string && place.name.size() <= 100
            && place.lat is number && place.lng is number;
        }

        function isPercent(value) {
          return value is int && value >= 0 && value <= 100;
        }

        function areVias(vias) {
          return vias is list && vias.size() <= 5
            && (vias.size() < 1 || isPlace(vias[0])) && (vias.size() < 2 || isPlace(vias[1]))
            && (vias.size() < 3 || isPlace(vias[2])) && (vias.size() < 4 || isPlace(vias[3]))
            && (vias.size() < 5 || isPlace(vias[4]));
        }

        function isTank(tank) {
          return tank is map && tank.size() == 3
            && tank.rangeKm is int && tank.kmPerUnit is int && tank.petrolKm is int;
        }

        function hasValidOptions(data) {
          return areVias(data.get('vias', []))
            && (data.get('tank', null) == null || isTank(data.tank))
            && (data.get('endPercent', null) == null || isPercent(data.endPercent))
            && (data.get('breakHours', null) == null || data.breakHours is int)
            && data.get('prefersAmenities', false) is bool;
        }

        function isTrip(data) {
          return data.keys().hasOnly(['id', 'origin', 'vias', 'destination', 'vehicleId', 'tank',
              'startPercent', 'minPercent', 'endPercent', 'marginPercent', 'breakHours',
              'prefersAmenities', 'savedAt'])
            && hasValidOptions(data)
            && data.id == tripId
            && isPlace(data.origin) && isPlace(data.destination)
            && data.vehicleId is string && data.vehicleId.size() <= 300
            && isPercent(data.startPercent) && isPercent(data.minPercent)
            && isPercent(data.marginPercent)
            && data.savedAt is number;
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isLivingUser(userId) && isTrip(request.resource.data);
      }

      match /rewards/{entryId} {
        allow get: if isUser(userId);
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

    match /stationWatches/{watchId} {
      allow read: if ownsIt();
    }

    match /stationTags/{tagsId} {
      allow read: if ownsIt();
    }

    match /purchases/{purchaseId} {
      allow read: if ownsIt();
      allow read: if managesFleet(resource.data.funding.fleetId);
    }

    function managesFleet(fleetId) {
      return request.auth != null
        && get(stored('fleetMemberships', fleetId + '_' + request.auth.uid)).data.role
          in ['owner', 'manager'];
    }

    match /fleets/{fleetId} {
      allow get: if managesFleet(fleetId);

      match /reports/{month} {
        allow get: if managesFleet(fleetId);
      }
    }

    match /fleetMembers/{fleetId} {
      allow get: if managesFleet(fleetId);
    }

    match /fleetVehicles/{fleetId} {
      allow get: if managesFleet(fleetId);
    }

    match /fleetMemberships/{membershipId} {
      allow read: if ownsIt();
    }

    // Firebase puts only a verified number in a token.
    match /fleetInvitations/{memberId} {
      allow read: if resource.data.phone == request.auth.token.phone_number;
    }

    match /bookings/{purchaseId} {
      allow read: if ownsIt();
    }

    match /goodsOrders/{purchaseId} {
      allow get: if ownsIt();
    }

    match /careRequests/{purchaseId} {
      allow get: if ownsIt();
    }

    // Guests and support read tickets through requests. So does everyone for photos.
    match /tickets/{ticketId} {
      allow get: if ownsIt();
    }

    match /swaps/{purchaseId} {
      allow read: if ownsIt();
      // Its driver listens for it before it exists.
      allow get: if request.auth != null && resource == null;
    }

    match /hubs/{hubId} {
      allow get: if true;
    }

    // A revoked role stays in its token for up to an hour, so the access document must agree.
    function isCrew() {
      return request.auth != null && 'crew' in request.auth.token.get('roles', [])
        && 'crew' in get(stored('access', request.auth.uid)).data.roles;
    }

    match /mobilityRequests/{purchaseId} {
      allow read: if ownsIt();
      allow read: if isUser(resource.data.crewId) && isCrew();
      allow read: if resource.data.status == 'requested' && isCrew()
        && resource.data.hubId == get(stored('access', request.auth.uid)).data.hubId;
    }

    match /jobContacts/{purchaseId} {
      allow get: if isCrew() && isUser(get(stored('mobilityRequests', purchaseId)).data.crewId);
    }

    // The server creates it when a job is accepted and deletes it when the job ends, so no
    // position can be written or read outside a job.
    match /crewPositions/{userId} {
      function isFix(data) {
        return data.diff(resource.data).affectedKeys().hasOnly(['lat', 'lng', 'at'])
          && data.lat is number && data.lat >= -90 && data.lat <= 90
          && data.lng is number && data.lng >= -180 && data.lng <= 180
          && data.at is number;
      }

      allow get: if isUser(resource.data.customerId);
      allow update: if isUser(userId) && isFix(request.resource.data) && isCrew();
    }

    match /rides/{purchaseId} {
      allow read: if ownsIt();
    }

    match /rideDebts/{rideId} {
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
