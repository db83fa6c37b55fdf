/** Returns the browser storage of a device on which `user` has signed in. */
export function buildSignedInState(origin: string, user: { id: string; token: string }) {
  const value = JSON.stringify({ token: user.token, userId: user.id });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: "daybranch:session", value }] }],
  };
}
