// React Native's Babel preset rewrites regular expressions that have the `u` flag, so these tests
// also run on the rewritten code.
import '../core/text.test';
