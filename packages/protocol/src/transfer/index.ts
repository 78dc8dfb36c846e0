export * from './Delivery';
export * from './groupListing';
export * from './TransferError';
export * from './WatchLibrary';
export * from './WatchLink';
export * from './WatchReceiver';
