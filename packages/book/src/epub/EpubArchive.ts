export const MAX_INFLATED_BYTES = 50 * 1024 * 1024;
