// Checks the phone builds as far as is possible without Xcode or the Android SDK.
import './native/sources.js';
import './native/projects.js';
import './native/hermes.js';
