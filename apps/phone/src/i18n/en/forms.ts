export const forms = {
  emptyName: 'This can’t be empty.',
};
