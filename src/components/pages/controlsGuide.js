const entry = (term, text) => ({ term, text });

/** The Calculator's controls, for the Info page. Those that only some structures have are listed only there. */
export const controlsOf = ({ variables, standIns, choice, sizes, remedies }) =>
  [
    entry(
      'Solve for',
      'Chooses the unknown. Your entries stay, and the result clears. Calc drops an old entry for whatever it solves, and that row then offers the answer when it is next needed.',
    ),
    choice &&
      entry(
        choice.label,
        `${choice.help} An entry that the new choice cannot use is set aside until you switch back.`,
      ),
    entry(
      'Field colours',
      'Blue is required. Grey is optional, and shows its default if it has one. Green is the result. Red is invalid, and says what is allowed.',
    ),
    entry(
      'US / SI',
      'Converts everything on screen and sets the units for next time. It never solves again: press Calc to use the other system’s constants.',
    ),
    entry(
      'Number pad',
      'Tap a field to open it, and the arrow to hide it. The first key replaces the old value. Backspace edits, and holding it clears the field.',
    ),
    entry(
      'Unit keys',
      'They name the digits just typed, and move on. For 18 inches, type 18 and press in. The row keeps that unit, and a number typed over it is read in the unit that it shows.',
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
      'Goes down to the next required field, and after the last to any that is empty or red. Backspace straight after it goes back.',
    ),
    entry(
      'Hints',
      'A yellow strip under a row offers the likely meaning of an unusual number. Tap it, or ignore it.',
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
        'The standard size that carries this flow when full has a tick, and one above its full flow has an exclamation mark. Tap a size to solve the depth in it.',
      ),
    remedies.length > 0 &&
      entry(
        'Fixes',
        'When the flow exceeds capacity, each button under the message enters a value that works, and solves.',
      ),
    entry(
      'Clear',
      'Empties this structure’s fields. Undo brings them back. After a restart, Restore brings back the last entries.',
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
      'Digits, point or comma, Backspace and Delete edit. Tab goes down the required fields and on to the buttons, Enter is Calc, the arrows reach every field, and Escape hides the pad. Type a unit’s name, as in 24in or 0.5%, or press U for the smaller unit. D is the key for a depression, a depth or percent full, and F is Full. Fractions and thousands marks are refused.',
    ),
  ].filter(Boolean);
