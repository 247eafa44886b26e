import { createFakeApi } from './createFakeApi';
import { serveFakeApi } from './serveFakeApi';

const api = createFakeApi({ code: process.env.FAKE_API_CODE });

serveFakeApi(api, { port: Number(process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8080) }).then(({ port }) =>
  console.info(`Fake sync API on port ${port}. Sign in with any address and the code ${api.code}.`),
);
