export function createFakePush() {
  return { register: () => Promise.resolve(true) };
}
