package appstore

// SetBaseURL sends the requests of every environment to baseURL.
func (s *Store) SetBaseURL(baseURL string) {
	for environment := range s.baseURLs {
		s.baseURLs[environment] = baseURL
	}
}
