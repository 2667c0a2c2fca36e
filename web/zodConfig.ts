import { config } from 'zod';

// The content security policy forbids eval, which zod tries when a schema is created.
config({ jitless: true });
