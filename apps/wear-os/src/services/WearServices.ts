import type { ConnectionServices } from './ConnectionServices';
import type { ReaderServices } from './ReaderServices';

export type WearServices = ReaderServices & ConnectionServices;
