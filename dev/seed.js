import { DEMO_VESSELS } from './demoVessels.js';

/** Publishes without `replace`, so a record that already exists is kept (409). */
export async function seedDemoVessels(serverUrl) {
  for (const vessel of DEMO_VESSELS) {
    const response = await fetch(`${serverUrl}/vessels/${vessel.imo}`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(vessel),
    });
    const body = await response.json();
    if (!response.ok && response.status !== 409) {
      throw new Error(`Seeding ${vessel.name} failed with HTTP ${response.status}: ${body.error}`);
    }
  }
}
