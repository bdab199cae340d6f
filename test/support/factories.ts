export * from '../../server/test/support/factories';
