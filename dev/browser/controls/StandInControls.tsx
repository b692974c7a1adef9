import { type ChoiceName, choiceOf, CHOICES, choose } from '../choices';
import { relaunch } from './phone';

export const StandInControls = () => (
  <section>
    <h2>Stand-ins</h2>
    {(Object.keys(CHOICES) as ChoiceName[]).map(name => (
      <label key={name}>
        {name}{' '}
        <select
          defaultValue={choiceOf(name)}
          onChange={({ target: { value } }) =>
            relaunch(() => choose(name, value))
          }
        >
          {CHOICES[name].map(value => (
            <option key={value}>{value}</option>
          ))}
        </select>
      </label>
    ))}
  </section>
);
