// Redux's development checks would take a third of a run. The other tests keep them. Import this before the app.
Object.assign(process.env, { NODE_ENV: 'production' });
