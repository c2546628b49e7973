import * as fc from 'fast-check';

// A fixed seed makes every run check the same cases. PROPERTY_SEED selects other ones.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
