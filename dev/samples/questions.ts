type Sheet = OffscreenCanvasRenderingContext2D;

interface Sample {
  label: string;
  /** In degrees. */
  tilt: number;
  desk: string;
  /** Prints on a sheet 700 wide. */
  print(sheet: Sheet): void;
}

const FACE = '"Times New Roman", "Liberation Serif", serif';

/** Letters between asterisks are set in italics. */
function write(sheet: Sheet, text: string, x: number, y: number, size = 32): void {
  text.split('*').forEach((run, index) => {
    sheet.font = `${index % 2 ? 'italic' : ''} ${size}px ${FACE}`;
    sheet.fillText(run, x, y);
    x += sheet.measureText(run).width;
  });
}

function exercise(sheet: Sheet, topic: string, lines: string[]): void {
  write(sheet, `*${topic}*`, 56, 72, 22);
  sheet.fillRect(56, 86, 588, 1);
  lines.forEach((line, index) => write(sheet, line, 56, 156 + index * 50));
}

export const SAMPLES = {
  equation: {
    label: 'Equation',
    tilt: -2,
    desk: '#8a6a4a',
    print(sheet) {
      exercise(sheet, 'Exercise 4', ['Solve for *x*.']);
      write(sheet, '2*x*² − 7*x* + 3 = 0', 140, 290, 60);
    },
  },
  wordProblem: {
    label: 'Word problem',
    tilt: 1.5,
    desk: '#4b5358',
    print: (sheet) =>
      exercise(sheet, 'Exercise 11', [
        'A school play sold 120 tickets. An adult',
        'ticket cost $8 and a student ticket cost $5.',
        'The tickets brought in $735 altogether.',
        'How many student tickets were sold?',
      ]),
  },
  geometry: {
    label: 'Geometry',
    tilt: 2.5,
    desk: '#a98c66',
    print(sheet) {
      exercise(sheet, 'Exercise 7', ['Find the length of *AC* in triangle *ABC*.']);
      sheet.lineWidth = 2;
      sheet.stroke(new Path2D('M200 230V390H500Z M200 370h20v20'));
      write(sheet, '*A*', 174, 224, 28);
      write(sheet, '*B*', 172, 414, 28);
      write(sheet, '*C*', 510, 406, 28);
      write(sheet, '8 cm', 128, 320, 26);
      write(sheet, '15 cm', 314, 424, 26);
    },
  },
  chemistry: {
    label: 'Chemistry',
    tilt: -1,
    desk: '#5c4635',
    print(sheet) {
      exercise(sheet, 'Exercise 2', [
        'Propane burns completely in oxygen.',
        'Balance the equation for this reaction.',
      ]);
      write(sheet, 'C₃H₈ + O₂ → CO₂ + H₂O', 104, 320, 46);
    },
  },
} satisfies Record<string, Sample>;

export type SampleName = keyof typeof SAMPLES;
