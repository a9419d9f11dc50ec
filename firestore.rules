rules_version = '2';

// Clients read; the server writes. The one client write is the read mark in a user's own inbox.
// A collection that is not listed here is read through executeQuery or not at all.
service cloud.firestore {
  match /databases/{database}/documents/chains/{chainId} {
    function isStaff() {
      return request.auth != null
        && request.auth.token.get('chainId', null) == chainId
        && isCurrentUser(get(/databases/$(database)/documents/chains/$(chainId)/users/$(request.auth.uid)).data);
    }

    // A deactivation or a change of role takes effect before the old token expires.
    function isCurrentUser(user) {
      return user.active && user.claimsVersion == request.auth.token.claimsVersion;
    }

    function hasAnyPermission(permissions) {
      return isStaff() && request.auth.token.permissions.hasAny(permissions);
    }

    function hasStore(storeId) {
      return request.auth.token.allStores || storeId in request.auth.token.storeIds;
    }

    function canReadInStore(permissions) {
      return hasAnyPermission(permissions) && hasStore(resource.data.storeId);
    }

    function isSubject() {
      return isStaff() && resource.data.userId == request.auth.uid;
    }

    allow get: if isStaff();

    match /stores/{storeId} {
      allow read: if isStaff();

      match /dailySummaries/{date} {
        allow read: if hasAnyPermission(['report.view']) && hasStore(storeId);
      }
      match /monthlySummaries/{month} {
        allow read: if hasAnyPermission(['report.view']) && hasStore(storeId);
      }
      match /balances/{balanceId} {
        allow read: if hasAnyPermission(['report.view', 'voucher.manage']) && hasStore(storeId);
      }
      match /closeMarkers/{date} {
        allow read: if isStaff() && hasStore(storeId);
      }
      match /goodsSales/{periodId} {
        allow read: if hasAnyPermission(['table.operate']) && hasStore(storeId);
      }
    }

    match /users/{userId} {
      // Also with a stale token: this is how the app learns that its access changed.
      allow get: if request.auth != null && request.auth.uid == userId;

      match /inbox/{messageId} {
        allow read: if isStaff() && request.auth.uid == userId;
        allow update: if isStaff() && request.auth.uid == userId
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['readAt'])
          && request.resource.data.readAt is int;
      }
    }

    match /roles/{roleId} { allow read: if isStaff(); }
    match /tiers/{tierId} { allow read: if isStaff(); }
    match /topupOffers/{offerId} { allow read: if isStaff(); }
    match /pointRewards/{rewardId} { allow read: if isStaff(); }
    match /packages/{packageId} { allow read: if isStaff(); }
    match /categories/{categoryId} { allow read: if isStaff(); }
    match /warehouses/{warehouseId} { allow read: if isStaff(); }

    match /tables/{tableId} {
      allow read: if canReadInStore(['table.operate', 'table.settle', 'store.manage', 'booking.manage', 'report.view']);
    }
    match /tableTypes/{tableTypeId} {
      allow read: if canReadInStore(['table.operate', 'store.manage']);
    }
    match /sessions/{sessionId} {
      allow read: if canReadInStore(['report.view'])
        || (canReadInStore(['table.operate', 'table.settle']) && resource.data.status in ['open', 'held']);
    }
    match /coaches/{userId} {
      allow read: if hasAnyPermission(['table.operate', 'staff.manage', 'payroll.manage']);
    }
    match /coachAssignments/{userId} {
      allow read: if hasAnyPermission(['table.operate']);
    }

    match /goods/{goodsId} {
      allow read: if hasAnyPermission(['table.operate', 'stock.view', 'stock.manage']);
    }
    match /stockLevels/{stockLevelId} {
      allow read: if canReadInStore(['table.operate', 'stock.view', 'stock.manage']);
    }

    match /members/{memberId} {
      allow read: if hasAnyPermission(['member.view']);
    }
    match /cardChanges/{cardChangeId} {
      allow read: if hasAnyPermission(['member.view']);
    }
    match /coupons/{couponId} {
      allow read: if hasAnyPermission(['member.view', 'promotion.manage', 'table.settle']);
    }

    match /deals/{dealId} {
      allow read: if hasAnyPermission(['table.operate', 'table.settle', 'voucher.manage']);
    }
    match /vouchers/{code} {
      allow read: if canReadInStore(['voucher.manage']);
    }
    match /matches/{matchId} {
      allow read: if canReadInStore(['booking.manage', 'promotion.manage']);
    }
    match /bookings/{bookingId} {
      allow read: if canReadInStore(['booking.manage', 'promotion.manage']);
    }
    match /reservations/{reservationId} {
      allow read: if canReadInStore(['booking.manage', 'table.operate']);
    }

    match /requests/{requestId} {
      allow read: if isSubject() || canReadInStore(['approve']);
    }
    match /punches/{punchId} {
      allow read: if isSubject() || canReadInStore(['staff.manage']);
    }
    match /payrollLines/{payrollLineId} {
      allow read: if isSubject() || hasAnyPermission(['payroll.manage']);
    }
    match /commissionRules/{ruleId} {
      allow read: if hasAnyPermission(['payroll.manage']);
    }

    match /ledgerEntries/{entryId} {
      allow read: if canReadInStore(['report.view']);
    }
    match /dailyCloses/{closeId} {
      allow read: if canReadInStore(['day.close', 'report.view']);
    }
    match /insights/{insightId} {
      allow read: if canReadInStore(['insight.view']);
    }
    match /distributions/{distributionId} {
      allow read: if canReadInStore(['report.view']);
    }
    match /financeSettings/{storeId} {
      allow read: if hasAnyPermission(['payroll.manage']) && hasStore(storeId);
    }
    match /imports/{importId} {
      allow read: if isSubject();
    }
  }
}
