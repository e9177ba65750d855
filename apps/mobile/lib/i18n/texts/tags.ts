import type { Tag } from '@breakfast/contract';
import { defineTexts } from '@/lib/i18n/define-texts';

export const tags = defineTexts<Record<Tag, string>>({
  en: {
    traditional: 'Traditional',
    vegan: 'Vegan',
    'gluten-free': 'Gluten-free',
    regional: 'Regional',
    'lactose-free': 'Lactose-free',
    organic: 'Organic',
    'table-service': 'Table service',
    'outdoor-seating': 'Outdoor seating',
    wifi: 'Wi-Fi',
    takeaway: 'Takeaway',
    'pet-friendly': 'Pet friendly',
    'step-free': 'Step-free',
    'gluten-kept-apart': 'Gluten kept apart',
  },
  it: {
    traditional: 'Tradizionale',
    vegan: 'Vegano',
    'gluten-free': 'Senza glutine',
    regional: 'Regionale',
    'lactose-free': 'Senza lattosio',
    organic: 'Biologico',
    'table-service': 'Servizio al tavolo',
    'outdoor-seating': 'Tavoli all’aperto',
    wifi: 'Wi-Fi',
    takeaway: 'Da asporto',
    'pet-friendly': 'Animali ammessi',
    'step-free': 'Senza gradini',
    'gluten-kept-apart': 'Glutine separato',
  },
});
