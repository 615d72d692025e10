rules_version = '2';

// Functions write every document, under the uid of the caller's ID token. No rule allows a write,
// so a client can set nothing directly: not a record, a plan or a role.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      allow get: if isOwner();

      match /{kind}/{id} {
        allow read: if isOwner() && kind in [
          'catches', 'observations', 'waypoints', 'zones', 'tracks', 'trackChunks',
          'days', 'trips', 'reports', 'entitlements'
        ];
      }
    }
  }
}
