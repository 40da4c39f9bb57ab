rules_version = '2';

// Everything that no rule allows is denied.
service cloud.firestore {
  match /databases/{database}/documents/users/{userId} {
    function isOwner() {
      return request.auth != null && request.auth.uid == userId;
    }

    function isValidUser(data) {
      return data.keys().hasOnly(['locale', 'createdAt']) && data.locale in ['en', 'zh', 'es'];
    }

    allow get: if isOwner();
    allow create: if isOwner() && isValidUser(request.resource.data)
      && request.resource.data.createdAt == request.time;
    allow update: if isOwner() && isValidUser(request.resource.data)
      && request.resource.data.createdAt == resource.data.createdAt;

    match /consent/current {
      function isValidConsent(data) {
        return exists(/databases/$(database)/documents/users/$(userId))
          && data.keys().hasOnly(['storeHealthData', 'aiInsights', 'consentVersion', 'updatedAt'])
          && data.storeHealthData is bool
          && data.aiInsights is bool
          && (data.storeHealthData || !data.aiInsights)
          && data.updatedAt == request.time;
      }

      allow get: if isOwner();
      allow create: if isOwner() && isValidConsent(request.resource.data)
        && request.resource.data.consentVersion == 0;
      // Only the withdrawConsent function clears storeHealthData and increments consentVersion.
      allow update: if isOwner() && isValidConsent(request.resource.data)
        && request.resource.data.consentVersion == resource.data.consentVersion
        && (request.resource.data.storeHealthData || !resource.data.storeHealthData);
    }
  }
}
