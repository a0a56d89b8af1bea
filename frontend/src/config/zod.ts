import { config } from 'zod'

// The content security policy forbids the generated code that zod otherwise tries when a schema is defined.
config({ jitless: true })
