import { THEMES } from '../theme/tokens';

const MIN_CONTRAST_RATIO = 4.5;

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);
}

/** layers are hexadecimal colours, the lowest first. The formula is WCAG 2's relative luminance. */
function getLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseChannels)
    .reduce((below, above) =>
      below.map(
        (channel, index) => channel + (above[index] - channel) * above[3],
      ),
    )
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, ...backgroundLayers) {
  const luminances = [
    getLuminance([textColor]),
    getLuminance(backgroundLayers),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the ratio of black on white as 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBe(21);
});

describe.each(Object.values(THEMES))(
  'the $colorScheme theme',
  ({ colors, tones }) => {
    const textColorNames = ['foreground', 'secondary', ...Object.keys(tones)];

    function listLowContrastColors(colorNames, ...backgroundLayers) {
      return colorNames.filter(
        name =>
          getContrastRatio(colors[name], ...backgroundLayers) <
          MIN_CONTRAST_RATIO,
      );
    }

    it.each(['background', 'card', 'subtle', 'muted'])(
      'has enough contrast on %s',
      surface => {
        expect(listLowContrastColors(textColorNames, colors[surface])).toEqual(
          [],
        );
      },
    );

    it('has enough contrast on a selected segment', () => {
      expect(listLowContrastColors(['foreground'], colors.selected)).toEqual(
        [],
      );
    });

    it.each(['primary', 'destructive'])(
      'has enough contrast on a %s button',
      surface => {
        expect(listLowContrastColors(['onPrimary'], colors[surface])).toEqual(
          [],
        );
      },
    );

    describe.each(Object.keys(tones))('with the tone %s', tone => {
      it.each(['background', 'card'])(
        'has enough contrast on the tint over %s',
        surface => {
          expect(
            listLowContrastColors(
              [tone, 'foreground', 'secondary'],
              colors[surface],
              tones[tone].tint,
            ),
          ).toEqual([]);
        },
      );

      it('has enough contrast on the solid colour', () => {
        expect(listLowContrastColors(['onPrimary'], tones[tone].solid)).toEqual(
          [],
        );
      });
    });
  },
);
