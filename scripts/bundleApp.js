// Makes each platform's release bundle, which the tests in tests/phone check and run.
import { bundle, PLATFORMS } from './native/tools.js';

await Promise.all(PLATFORMS.map((platform) => bundle('index.js', platform, platform)));
