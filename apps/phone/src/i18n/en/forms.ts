export const forms = {
  emptyName: 'This can’t be empty.',
  loading: 'Loading',
  readFailure: 'This book couldn’t be read from your phone’s storage.',
};
