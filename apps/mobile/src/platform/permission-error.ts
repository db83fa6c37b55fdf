/** The user has refused `permission`. The system may not ask again, so its settings must grant it. */
export class PermissionDeniedError extends Error {
  constructor(readonly permission: "camera" | "contacts") {
    super(`The ${permission} permission is not granted`);
  }
}
