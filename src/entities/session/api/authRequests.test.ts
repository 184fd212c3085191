import axios from 'axios'
import { createFakeDevice } from '@test/createFakeDevice'
import { requestLogin } from './authRequests'

test("a captive portal's page is reported as a network error", async () => {
  const { services } = createFakeDevice({ connectionType: 'wifi' })
  axios.defaults.adapter = async config => ({ config, status: 200, data: '<html>Hotel Wi-Fi</html>' })

  const request = requestLogin(services, { email: 'asha@example.com', password: 'password' })

  await expect(request).rejects.toMatchObject({ code: 'network_error' })
})
