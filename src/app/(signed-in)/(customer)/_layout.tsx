export { RoleLayout as default } from '@/components/navigation/role-layout';

export const unstable_settings = { anchor: '(tabs)' };
