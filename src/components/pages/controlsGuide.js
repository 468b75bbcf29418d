const entry = (term, text) => ({ term, text });

/** The Calculator's controls, for the Info page. Those that only some structures have are listed only there. */
export const controlsOf = ({ variables, standIns, details, limits, choicesAsked, sizes, remedies }) =>
  [
    entry(
      'Solve for',
      'Chooses the unknown. Your entries stay, and the result clears. Calc drops an old entry for whatever it solves.',
    ),
    ...choicesAsked.map(({ label, help }) => entry(label, help)),
    choicesAsked.some(({ key }) => key !== sizes?.choiceKey) &&
      entry(
        'Changing a choice',
        'An entry that the new choice cannot use is set aside until you switch back.',
      ),
    entry(
      'Field colours',
      'Blue is required. Grey is optional, and shows its default if it has one. Green is the result. Red is invalid, and says what is allowed.',
    ),
    entry(
      'US / SI',
      'Converts everything on screen and sets the units for empty calculators. It never solves again: press Calc to use the other system’s constants.',
    ),
    entry(
      'Number pad',
      'Tap a field to open it, and the arrow to hide it. The first key replaces the old value. Backspace takes one digit, and holding it clears the field.',
    ),
    entry(
      'Unit keys',
      'They name the digits just typed, and move on. For 18 inches, type 18 and press in. The lit key is the row’s unit: a bare number is read in it, and the row’s answer is shown in it. Only a unit key, a hint, US / SI or Clear changes it. In SI, 200 and then 1 in is a slope of 1 in 200.',
    ),
    standIns.length > 0 &&
      entry(
        'Other ways to give a value',
        `Some unit keys put another quantity in the row: ${[...new Set(standIns.map(({ label }) => label.toLowerCase()))].join(', or ')}. The variable that it replaces is then an output.`,
      ),
    standIns.some(({ fullValue }) => fullValue) &&
      entry('Full', 'Sets the depth to flowing full. It needs no digits.'),
    entry(
      'Next',
      'Goes down to the next required field, and after the last to any that is empty or red. A double tap skips no empty row. Backspace straight after it goes back, or empties a filled blue row that it has landed on.',
    ),
    entry(
      'The previous result',
      'A row that now differs from it says what it was. A row left empty offers that value, at full precision.',
    ),
    entry(
      'Hints',
      'A yellow strip under a row offers the likely meaning of a number that is unusual, or that another unit would bring nearer to the previous one. Tap it, or ignore it.',
    ),
    details.length > 0 &&
      entry(
        'Details',
        'They wait in the line under the rows. Tap one to give it a row, and empty the row to take it out again.',
      ),
    limits.length > 0 &&
      entry(
        'Limits',
        'Your design rules, in the line under the rows. They outlive Clear, and are saved with a record. Missing one is no failure: the result stands.',
      ),
    limits.length > 0 &&
      entry(
        'Verdict',
        'After Calc, each value beside its limit, with misses first. It has a tick only when every limit was checked and met. A sized pipe’s is of its standard size.',
      ),
    entry(
      'Status line',
      'Above the keys, it previews the answer as you type, or says why Calc is off. Tap a reason to go to its field.',
    ),
    entry(
      'Calc',
      'Solves. It is off until every blue field is filled and none is invalid. Any edit clears the result.',
    ),
    variables.some((variable) => variable.hasMaterials) && entry('Pick', 'Fills n from a list of materials.'),
    sizes &&
      entry(
        'Sizes',
        'The shaded row is the standard size, or the pipe that you typed. Each is at this flow, with ! on whatever it misses. Tap a size to solve the depth in it.',
      ),
    remedies.length > 0 &&
      entry(
        'Fixes',
        'When the flow exceeds capacity, or a solved depth or spread misses a limit, each button changes one input by the least that works, and solves.',
      ),
    entry(
      'Clear',
      'Empties the rows and resets their units, but keeps the limits. Undo brings them back. Otherwise a calculator stays as you left it, also after a restart.',
    ),
    entry(
      'Cross-section',
      'Shows where each dimension is measured. After Calc it is drawn from your numbers.',
    ),
    entry('Rating', 'Below the result: flow at every water level, as a curve and as a table to share.'),
    entry('Save', 'Keeps the calculation on this device. Reopen it from Saved, on the home screen.'),
    entry('Report', 'After Calc, previews a PDF of the result or the failure, to e-mail or share.'),
    entry(
      'Keyboard, in a browser',
      'Digits, point or comma, Backspace and Delete edit. Tab goes down the required fields and on to the buttons, Enter is Calc, the arrows reach every field, and Escape hides the pad. Type a unit’s name, as in 24in or 0.5%, or press U for the smaller unit. D is the key for a depression, a depth or percent full, and F is Full. You may type or paste 1\'6", 2 1/2 or 1e-3, a slope as 1:200, and a side slope as 3:1, 3H:1V or 1V:3H. Thousands marks are refused.',
    ),
  ].filter(Boolean);
