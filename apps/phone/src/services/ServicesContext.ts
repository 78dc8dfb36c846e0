import { createContext, use } from 'react';
import type { PhoneServices } from './PhoneServices';

export const ServicesContext = createContext<PhoneServices | null>(null);

export function useServices(): PhoneServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
