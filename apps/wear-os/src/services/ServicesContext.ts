import { createContext, use } from 'react';
import type { ReaderServices } from './ReaderServices';

export const ServicesContext = createContext<ReaderServices | null>(null);

export function useServices(): ReaderServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
