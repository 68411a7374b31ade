import type { ShopProduct } from '@urjapath/domain/shop';

const usual = { gstPercent: 18, warrantyMonths: 12, countryOfOrigin: 'India', listed: true };
const charger = { ...usual, gstPercent: 5, hsn: '8504', warrantyMonths: 24 };

/** The goods and prices are made up, and the tax rates and codes are only examples. */
export const sampleProducts: ShopProduct[] = [
  {
    ...charger,
    id: 'wall-7kw',
    category: 'wall_charger',
    pricePaise: 38_999_00,
    stock: 12,
    name: { en: '7.2 kW wall charger', hi: '7.2 kW वॉल चार्जर' },
    description: {
      en: 'Fills a 40 kWh car overnight. It has a fixed 5 m Type 2 cable and a rainproof case. An electrician must fit it to a 32 A single-phase line.',
    },
  },
  {
    ...charger,
    id: 'socket-3kw',
    category: 'wall_charger',
    pricePaise: 6_499_00,
    stock: 30,
    name: { en: '3.3 kW metered socket' },
    description: {
      en: "A lockable 15 A socket with its own meter, for a scooter or an auto in a shared car park. Use it with your vehicle's own charger.",
    },
  },
  {
    ...charger,
    id: 'portable-3kw',
    category: 'portable_charger',
    pricePaise: 14_499_00,
    stock: 3,
    name: { en: '3.3 kW portable charger', hi: '3.3 kW पोर्टेबल चार्जर' },
    description: {
      en: 'Charges a Type 2 car from any earthed 15 A socket, and adds about 20 km an hour. You can turn the current down for old wiring.',
    },
  },
  {
    ...usual,
    id: 'cable-type2',
    category: 'cable',
    hsn: '8544',
    pricePaise: 8_999_00,
    stock: 25,
    name: { en: 'Type 2 cable, 5 m' },
    description: {
      en: 'For public AC chargers that have a socket and no cable. It carries up to 22 kW.',
    },
  },
  {
    ...usual,
    id: 'adapter-15a',
    category: 'adapter',
    hsn: '8536',
    pricePaise: 1_299_00,
    stock: 40,
    name: { en: 'Bharat AC to 15 A adapter' },
    description: {
      en: 'Lets a charger with a household 15 A plug use the round industrial socket of a Bharat AC point.',
    },
  },
  {
    ...usual,
    id: 'battery-12v',
    category: 'battery',
    hsn: '8507',
    pricePaise: 4_799_00,
    stock: 0,
    warrantyMonths: 36,
    name: { en: '12 V 35 Ah battery' },
    description: {
      en: 'A sealed battery for the locks, lights and electronics of small electric, petrol and CNG cars.',
    },
  },
  {
    ...usual,
    id: 'cable-bag',
    category: 'accessory',
    hsn: '4202',
    pricePaise: 699_00,
    stock: 60,
    warrantyMonths: 0,
    name: { en: 'Cable bag' },
    description: { en: 'Keeps a wet or dusty cable away from your luggage. It holds up to 8 m.' },
  },
];
