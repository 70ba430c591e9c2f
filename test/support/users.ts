import type { User } from '@/api/generated';

export const RESIDENT: User = {
  id: 'user-layla',
  role: 'resident',
  fullName: 'Layla Haddad',
  mobile: '+971501234567',
  email: 'layla@fareej.example',
  nationality: '',
  emergencyContactName: '',
  emergencyContactMobile: '',
  isNewsMuted: false,
  hasProfile: true,
};

export const PROSPECT: User = {
  ...RESIDENT,
  id: 'user-arjun',
  role: 'prospect',
  fullName: 'Arjun Menon',
};

export const STAFF: User = {
  ...RESIDENT,
  id: 'user-noura',
  role: 'staff',
  fullName: 'Noura Rashid',
};
