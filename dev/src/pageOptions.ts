// The router rewrites the address, so the options of the first load are kept for reloads.
function readOption(name: string): string | null {
  const value = new URLSearchParams(location.search).get(name);
  if (value !== null) sessionStorage.setItem(name, value);
  return sessionStorage.getItem(name);
}

/** For example `/?watch=192&phone=320&os=android`. */
export const pageOptions = {
  wearScreenSize: Number(readOption('watch') ?? 227),
  phoneWidth: Number(readOption('phone') ?? 390),
  isAndroidPhone: readOption('os') === 'android',
};
