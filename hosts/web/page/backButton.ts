import {
  backDepth,
  onBackDepthChange,
  pressBack,
} from '../standIns/hardwareBack';

const historyDepth = (): number => history.state?.depth ?? 0;

/**
 * Makes the browser's Back act as Android's, by keeping one history entry for
 * each press that the app would answer. The press after those leaves the page.
 */
export const followBackButton = (): void => {
  let unwinding = false;

  const matchHistory = () => {
    if (unwinding) {
      return;
    }
    for (let depth = historyDepth() + 1; depth <= backDepth(); depth++) {
      history.pushState({depth}, '');
    }
    if (historyDepth() > backDepth()) {
      unwinding = true;
      history.go(backDepth() - historyDepth());
    }
  };

  window.addEventListener('popstate', () => {
    if (!unwinding && historyDepth() < backDepth()) {
      pressBack();
    }
    unwinding = false;
    matchHistory();
  });
  onBackDepthChange(matchHistory);
  matchHistory();
};
