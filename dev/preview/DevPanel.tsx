import { useState } from 'react';

import type { DevAction } from '../devActions';

export function DevPanel({ actions }: { actions: DevAction[] }) {
  const [result, setResult] = useState('');
  const groups = [...new Set(actions.map(action => action.group))];

  function showResult({ runAction }: DevAction) {
    Promise.resolve(runAction()).then(setResult, (error: unknown) =>
      setResult(String(error)),
    );
  }

  return (
    <>
      {groups.map(group => (
        <section key={group}>
          <h2>{group}</h2>
          {actions
            .filter(action => action.group === group)
            .map(action => (
              <button key={action.label} onClick={() => showResult(action)}>
                {action.label}
              </button>
            ))}
        </section>
      ))}
      <p role="status">{result}&nbsp;</p>
    </>
  );
}
