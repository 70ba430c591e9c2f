import { createProductionAdapters } from '@/adapters/production-adapters';
import { registerApp } from '@/register-app';

registerApp(createProductionAdapters());
