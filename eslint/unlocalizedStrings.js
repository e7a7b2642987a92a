/** Options of lingui/no-unlocalized-strings. Every string that they do not name is user text. */
const unlocalizedStringOptions = {
  ignore: [
    // Identifiers, paths and style values. The rule removes a template's expressions first.
    '^[a-z./#\\d-][^ ]*$',
    '^(Figtree_|strong )',
    // Stored codes, and region codes.
    '^(Any|Fasting|BeforeMeal|AfterMeal|Bedtime|Low|Normal|PreDiabetic|Diabetic|VeryHigh|UTC)$',
    '^(?!OK$|AM$|PM$)[A-Z]{2}( [A-Z]{2})*$',
    // SVG path data, and markup with no word between its tags.
    '^[Mm][\\d\\s,.az-]*$',
    '^(?:<[^>]*>|[^<A-Za-z])*$',
  ],
  ignoreNames: ['APP_NAME', 'shadow', 'd'],
  ignoreFunctions: ['Error'],
};

/** The rule trims a template's text, so it would accept `${count} readings` as an identifier. */
const unlocalizedTemplateSyntax = {
  selector: 'JSXExpressionContainer > TemplateLiteral > TemplateElement[value.raw=/ [a-z]|[a-z] /]',
  message: 'Put user text in a message, with the t macro.',
};

module.exports = { unlocalizedStringOptions, unlocalizedTemplateSyntax };
