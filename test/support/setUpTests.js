import { configureGlobal } from 'fast-check';
import { closeTestDevices } from './testDevice';

configureGlobal({ seed: 20270110 });

afterEach(closeTestDevices);
