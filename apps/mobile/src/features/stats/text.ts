export const statsText = {
  chart: {
    weekOf: 'Week of {{date}}',
    empty: 'Nothing recorded in these weeks.',
    description: '{{title}} by week. {{points}}',
    point: '{{date}}: {{value}}.',
    namedValue: '{{name}} {{value}}',
  },
} as const;
