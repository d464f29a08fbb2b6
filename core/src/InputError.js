/** A rejection of user input. `message` is written for the user and can be shown unchanged. */
export class InputError extends Error {
  name = 'InputError';
}
