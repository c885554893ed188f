// React reports an update outside `act`, and other mistakes, as console errors.
import failOnConsole from 'jest-fail-on-console';

failOnConsole({ shouldFailOnWarn: false });
