import {
  fetchProducts,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
} from 'react-native-iap';
import type { Plan } from '../billing';

interface Offer {
  plan: Plan;
  /** Tells Google Play which of the product's offers is being bought. */
  offerToken?: string;
}

const ISO_UNITS: Partial<Record<string, Plan['period']['unit']>> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function appStoreOffer(product: ProductSubscriptionIOS): Offer {
  const unit = product.subscriptionPeriodUnitIOS;
  if (!unit || unit === 'empty') {
    throw new Error(`${product.id} does not renew.`);
  }
  return {
    plan: {
      title: product.displayNameIOS,
      price: product.displayPrice,
      period: { count: Number(product.subscriptionPeriodNumberIOS), unit },
    },
  };
}

/** The base plan, whose one price is both shown and charged. A trial or discount adds phases. */
function playStoreOffer(product: ProductSubscriptionAndroid): Offer {
  const basePlan = product.subscriptionOffers.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  // An ISO 8601 period, such as P3M.
  const unit = phase && ISO_UNITS[phase.billingPeriod.slice(-1)];
  if (!basePlan?.offerTokenAndroid || !unit) {
    throw new Error(`${product.id} has no base plan.`);
  }
  return {
    offerToken: basePlan.offerTokenAndroid,
    plan: {
      title: product.nameAndroid,
      price: phase.formattedPrice,
      period: { count: Number(phase.billingPeriod.slice(1, -1)), unit },
    },
  };
}

export async function fetchOffer(productId: string): Promise<Offer> {
  const products = await fetchProducts({ skus: [productId], type: 'subs' });
  const product = products?.[0];
  if (product?.type !== 'subs') {
    throw new Error(`The store does not sell ${productId}.`);
  }
  return product.platform === 'ios'
    ? appStoreOffer(product)
    : playStoreOffer(product);
}
