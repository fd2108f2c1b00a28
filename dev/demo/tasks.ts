import type { ConsumableUse, Unit } from '@doorpost/domain';

export interface DemoTask {
  title: string;
  /** What a caretaker might write after doing it. */
  comments: string[];
  uses?: Omit<ConsumableUse, 'id'>;
  /** What a caretaker writes when planning it for the next visit. */
  note?: string;
}

const upTo = (quantity: number, unit: Unit, name: string) => ({
  name,
  quantity,
  unit,
});

export const TASK_GROUPS: Record<string, DemoTask[]> = {
  Electrical: [
    {
      title: 'Replace stairwell bulbs',
      comments: ['Second and third floor', 'Cellar stairs'],
      uses: upTo(4, 'pcs', 'Bulb'),
      note: 'Top landing flickers',
    },
    {
      title: 'Test emergency lighting',
      comments: ['All units lit', 'Rear exit sign is dim'],
    },
    {
      title: 'Check the door intercom',
      comments: ['Buzzer rewired'],
      uses: upTo(3, 'm', 'Bell wire'),
      note: 'No sound at the side entrance',
    },
  ],
  Gardening: [
    { title: 'Mow the lawn', comments: ['Too wet along the fence'] },
    {
      title: 'Trim the hedge',
      comments: ['Cut back from the path'],
      uses: upTo(5, 'pcs', 'Garden waste sack'),
      note: 'By the bins',
    },
    { title: 'Clear leaves from the paths', comments: ['Car park too'] },
    {
      title: 'Weed the beds',
      comments: ['Front beds only'],
      uses: upTo(20, 'kg', 'Bark mulch'),
    },
    { title: 'Water the planters', comments: ['One pot is cracked'] },
  ],
  Cleaning: [
    {
      title: 'Mop the stairwell',
      comments: ['Muddy after the builders'],
      uses: upTo(2, 'l', 'Floor cleaner'),
    },
    {
      title: 'Clean the entrance glass',
      comments: ['Stickers removed'],
      uses: upTo(1, 'l', 'Glass cleaner'),
    },
    { title: 'Put the bins out', comments: ['Paper bin was overfull'] },
    {
      title: 'Wash down the bin store',
      comments: ['Drain flushed as well'],
      note: 'Bring the pressure washer',
    },
    {
      title: 'Remove graffiti',
      comments: ['Garage door'],
      uses: upTo(1, 'l', 'Graffiti remover'),
      note: 'Side wall, about two square metres',
    },
  ],
  'Heating and water': [
    {
      title: 'Check the boiler pressure',
      comments: ['1.6 bar', 'Topped up to 1.5 bar'],
    },
    {
      title: 'Bleed the radiators',
      comments: ['Top floor'],
      note: 'Top floor stays cold',
    },
    {
      title: 'Fix dripping taps',
      comments: ['Laundry room'],
      uses: upTo(3, 'pcs', 'Tap washer'),
    },
  ],
  Building: [
    {
      title: 'Clear the gutters',
      comments: ['Downpipe was blocked'],
      note: 'North side, bring the long ladder',
    },
    {
      title: 'Test the smoke alarms',
      comments: ['All sounded'],
      uses: upTo(4, 'pcs', '9 V battery'),
    },
    {
      title: 'Check the fire doors',
      comments: ['Wedge removed from the cellar door'],
      note: 'Closer on the first floor is slow',
    },
  ],
};

/** The plan that each of these facilities' last visit leaves open, on whatever day the demo is made. */
export const OPEN_PLANS: Record<string, string> = {
  'Linden Court': 'Clear the gutters',
  'Northgate Tower': 'Bleed the radiators',
  'Willow Gardens': 'Trim the hedge',
  'Harbour Depot': 'Remove graffiti',
  'Riverside Offices': 'Check the door intercom',
  'Parkview Clinic': 'Check the fire doors',
  'Mill Lane School': 'Wash down the bin store',
};
