import fc from 'fast-check';

// A fixed seed keeps CI repeatable; TEST_SEED explores other cases.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270107) });
